import { readdirSync } from 'node:fs';
import { listLinkedModules } from './linked-modules';

describe.each(['ios', 'android'])('autolinking for %s', (platform) => {
  it('finds every module in modules/', () => {
    const linkedNames = listLinkedModules(platform).map((linkedModule) => linkedModule.name);
    expect(linkedNames).toEqual(expect.arrayContaining(readdirSync('modules')));
  });
});
