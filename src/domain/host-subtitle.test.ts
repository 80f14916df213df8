import { createTestHost } from '../../test/support/test-records';
import type { Host } from './host';
import { getHostSubtitle } from './host-subtitle';
import { indexById } from './record-maps';

const hosts = indexById([createTestHost({ id: 'bastion' })]);

describe('getHostSubtitle', () => {
  it.each<[string, Partial<Host>]>([
    ['deploy@web', {}],
    ['web', { username: '' }],
    ['deploy@[fd00::1]:2222', { address: 'fd00::1', port: 2222 }],
    ['deploy@web · via bastion', { jumpHostId: 'bastion' }],
    ['CORP\\deploy · web', { protocol: 'rdp', rdpDomain: 'CORP' }],
    ['Jump host missing', { jumpHostId: 'deleted' }],
  ])('gives %j', (expected, fields) => {
    expect(getHostSubtitle(createTestHost({ address: 'web', ...fields }), hosts).text).toBe(
      expected,
    );
  });
});
