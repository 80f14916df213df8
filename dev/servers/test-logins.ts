/** The account of every local test server. The servers listen on loopback only. */
export const TEST_LOGIN = { username: 'tester', password: 'fairlead-test' } as const;
