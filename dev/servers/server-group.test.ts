import { ServerGroup } from './server-group';

it('stops the remaining members after one fails to stop', async () => {
  const group = new ServerGroup();
  const earlierMember = group.add({ stop: jest.fn() });
  group.add({ stop: () => Promise.reject(new Error('EBUSY')) });

  await expect(group.stop()).rejects.toThrow('EBUSY');

  expect(earlierMember.stop).toHaveBeenCalledTimes(1);
});
