import { formatRoutes, getProblemMessage, parseHostFile } from '../../../test/support/host-files';

describe('readHostFile with a CSV', () => {
  it.each([
    'Name,Address,Port,Username,Folder',
    'Label,Hostname/IP,Port,Username,Groups',
    'display_name,ip_address,ssh_port,ssh_user,folder_path',
    'Host,HostName,Port (optional),User,Group',
    'Host name,IP,Port number,Login,Path',
  ])('recognises the header “%s”', (header) => {
    expect(parseHostFile(`${header}\nWeb 1,10.0.4.11,2222,ana,Acme`).hosts).toMatchObject([
      { label: 'Web 1', address: '10.0.4.11', port: 2222, username: 'ana', folderPath: ['Acme'] },
    ]);
  });

  it.each(['Acme/Prod', '/Acme/Prod/', 'Acme\\Prod', 'Acme > Prod'])(
    'splits the folder path “%s”',
    (path) => {
      const { hosts } = parseHostFile(`Address,Folder\nweb,${path}`);
      expect(hosts[0]?.folderPath).toEqual(['Acme', 'Prod']);
    },
  );

  it.each([
    ['Address,Protocol\ndc1,RDP', { protocol: 'rdp', port: 3389 }],
    ['Address,Type\ndc1,rdp', { protocol: 'rdp' }],
    ['Address,Type\nweb,VM', { protocol: 'ssh', port: 22 }],
    ['Address,Port\ndc1,3389', { protocol: 'rdp' }],
    ['Address,User\nrdp://dc1,CORP\\ana', { protocol: 'rdp', username: 'ana', rdpDomain: 'CORP' }],
    ['Address\nana@[2001:db8::1]:2222', { address: '2001:db8::1', port: 2222, username: 'ana' }],
    ['Address,Protocol,SSH port,RDP port\ndc1,RDP,22,3390', { port: 3390 }],
    ['Address,SSH port,RDP port\ndc1,,3390', { protocol: 'rdp', port: 3390 }],
    ['IP,Hostname\nN/A,web', { address: 'web' }],
    ['Address,Port\nweb,2222.0', { port: 2222 }],
    ['Address,Port\nweb,"2,222"', { port: 2222 }],
    ['Address,Port,User\nweb,N/A,-', { port: 22, username: '' }],
    ['Address,Name\nweb,"Web, ""main"""', { label: 'Web, "main"' }],
  ])('reads %j', (text, expectedFields) => {
    expect(parseHostFile(text).hosts).toMatchObject([expectedFields]);
  });

  it.each([
    ['no address', 'Web,,22,ssh,', /address is missing/],
    ['an invalid address', 'Web,10.0.4,22,ssh,', /address “10.0.4”/],
    ['an ambiguous port', 'Web,web,22.000,ssh,', /port “22.000”/],
    ['two ports', 'Web,web:2222,22,ssh,', /port 2222/],
    ['an unsupported protocol', 'Web,web,23,telnet,', /telnet/],
    ['extra cells', 'Web,web,22,ssh,,extra', /more cells/],
    ['undecodable characters', 'Z\ufffdrich,web,22,ssh,', /UTF-8/],
    ['a missing jump host', 'Web,web,22,ssh,edge', /needs a valid row/],
    ['a jump loop', 'Web,web,22,ssh,Web', /loop/],
  ])('skips a row with %s', (_name, row, expectedReason) => {
    expect(parseHostFile(`Name,Address,Port,Protocol,Jump host\n${row}`)).toMatchObject({
      hosts: [],
      skipped: [{ lineNumber: 2, reason: expect.stringMatching(expectedReason) }],
    });
  });

  it('skips a row whose folder path has 21 levels', () => {
    const { skipped } = parseHostFile(`Address,Folder\nweb,${'a/'.repeat(21)}`);
    expect(skipped).toMatchObject([{ lineNumber: 2, reason: expect.stringMatching(/20 levels/) }]);
  });

  it('counts title rows, empty rows and multi-line cells in lineNumber', () => {
    const { skipped } = parseHostFile('Servers\n\nAddress,Name\nweb,"one\ntwo"\n\nnot valid,');
    expect(skipped).toMatchObject([{ lineNumber: 7 }]);
  });

  it('rejects an unclosed quote and names its line', () => {
    expect(getProblemMessage('Name,Address\nWeb,web\n"Db,db\nMail,mail')).toMatch(/^Line 3 /);
  });

  it('ignores a repeated header', () => {
    expect(parseHostFile('Name,Address\nWeb,web\nName,Address\nDb,db').hosts).toHaveLength(2);
  });

  it('links a jump host that a later row defines', () => {
    expect(formatRoutes('Name,Address,Via\nWeb,web,edge\nEdge,203.0.113.7,').Web).toBe(
      '203.0.113.7:22 > web:22',
    );
  });

  it('skips a host whose jump host name matches two rows', () => {
    const { skipped } = parseHostFile('Name,Address,Via\nEdge,a,\nEdge,b,\nWeb,web,Edge');
    expect(skipped).toMatchObject([
      { name: 'Web', reason: expect.stringMatching(/more than one/) },
    ]);
  });

  it('skips a host with four jump hosts', () => {
    const { skipped } = parseHostFile('Address,Via\na,\nb,a\nc,b\nd,c\ne,d');
    expect(skipped).toMatchObject([{ name: 'e', reason: expect.stringMatching(/at most 3/) }]);
  });

  it('reports a password column', () => {
    const { skipped } = parseHostFile('Address,Password\nweb,secret');
    expect(skipped).toMatchObject([{ lineNumber: 1, name: 'Password column' }]);
  });

  it('reports the unrecognised columns that hold a value', () => {
    const { skipped } = parseHostFile('Address,Gateway,Notes,Benutzer\nweb,edge,-,ana');
    expect(skipped).toMatchObject([{ lineNumber: 1, name: 'Gateway, Benutzer' }]);
  });

  it('returns no password', () => {
    const result = parseHostFile('Address,Password\nana:secret@web,secret\nana:secret@1.2,secret');
    expect(JSON.stringify(result)).not.toContain('secret');
  });
});
