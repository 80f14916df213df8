import dayjs from 'dayjs';
import type { Folder } from '@/domain/folder';
import { FOLDER_COLORS } from '@/domain/folder-form';
import { DEFAULT_PORTS, type Host } from '@/domain/host';
import type { SnippetForm } from '@/domain/snippet';
import { getTrustScope } from '@/domain/trust';
import type { KnownHost, RdpCertPin } from '@/domain/trust-records';
import type { AppContext } from '@/state/app-context';
import {
  folderCollection,
  hostCollection,
  knownHostCollection,
  rdpCertPinCollection,
} from '@/state/collections';
import { generateKey } from '@/state/keys';
import { snippetCollection } from '@/state/snippets';
import { runTransaction } from '@/state/storage/transaction';
import { getFakeCertificate } from './rdp-server.fake';
import { getFakeHostKey } from './ssh-server.fake';

type SampleHost = Partial<Host> & Pick<Host, 'label' | 'address'> & { minutesSinceUse?: number };

const SAMPLE_PASSWORD = 'sample-password';

const FOLDERS: Pick<Folder, 'id' | 'name' | 'parentId' | 'color' | 'collapsed'>[] = [
  {
    id: 'production',
    name: 'Production',
    parentId: null,
    color: FOLDER_COLORS.Red,
    collapsed: false,
  },
  {
    id: 'databases',
    name: 'Databases',
    parentId: 'production',
    color: FOLDER_COLORS.Yellow,
    collapsed: false,
  },
  {
    id: 'harbor-dental',
    name: 'Harbor Dental',
    parentId: null,
    color: FOLDER_COLORS.Blue,
    collapsed: false,
  },
  { id: 'home-lab', name: 'Home lab', parentId: null, color: FOLDER_COLORS.Green, collapsed: true },
];

const BEHIND_BASTION = { folderId: 'production', jumpHostId: 'bastion' };
const HARBOR_DENTAL = { folderId: 'harbor-dental', protocol: 'rdp', rdpDomain: 'CORP' } as const;

const HOSTS: SampleHost[] = [
  {
    label: 'bastion',
    address: 'gate.example.com',
    username: 'ops',
    folderId: 'production',
    iconRef: 'logo:debian',
    minutesSinceUse: 5,
  },
  {
    ...BEHIND_BASTION,
    label: 'web-01',
    address: '10.0.4.11',
    username: 'deploy',
    iconRef: 'logo:ubuntu',
    pinned: true,
    minutesSinceUse: 20,
  },
  {
    ...BEHIND_BASTION,
    label: 'k8s-control',
    address: '10.0.6.2',
    username: 'core',
    iconRef: 'logo:kubernetes',
    minutesSinceUse: 12,
  },
  {
    ...BEHIND_BASTION,
    label: 'db-primary',
    address: '10.0.8.5',
    username: 'postgres',
    folderId: 'databases',
    iconRef: 'logo:postgresql',
    pinned: true,
    minutesSinceUse: 45,
  },
  {
    ...HARBOR_DENTAL,
    label: 'Domain controller',
    address: '10.20.0.2',
    username: 'admin',
    pinned: true,
    minutesSinceUse: 180,
  },
  {
    ...HARBOR_DENTAL,
    label: 'Front desk PC',
    address: '10.20.0.41',
    username: 'support',
    iconRef: 'icon:laptop',
    minutesSinceUse: 24 * 60,
  },
  { label: 'proxmox', address: '192.168.1.10', iconRef: 'logo:proxmox', minutesSinceUse: 120 },
  {
    label: 'pi-hole',
    address: '192.168.1.2',
    username: 'pi',
    iconRef: 'logo:raspberrypi',
    minutesSinceUse: 4 * 24 * 60,
  },
  { label: 'router', address: '192.168.1.1', iconRef: 'icon:router' },
  { label: 'nas', address: '192.168.1.20', port: 2222, iconRef: 'icon:hard-drive' },
  { label: 'docker', address: '192.168.1.30', iconRef: 'logo:docker' },
  { label: 'home-assistant', address: '192.168.1.40', iconRef: 'icon:house' },
  { label: 'build-runner', address: 'fd00::51', username: 'ci', iconRef: 'icon:cpu' },
  { label: 'backup', address: '192.168.1.60', iconRef: 'icon:archive' },
];

const SNIPPETS: SnippetForm[] = [
  { name: 'Disk space', command: 'df -h /' },
  { name: 'nginx status', command: 'systemctl status nginx' },
  { name: 'Deployed version', command: 'ls /srv/app\ngit log --oneline -3' },
  { name: 'Load', command: 'uptime' },
];

function createHost({ minutesSinceUse, ...fields }: SampleHost, keyId: string): Host {
  const protocol = fields.protocol ?? 'ssh';
  return {
    id: fields.label.toLowerCase().replaceAll(' ', '-'),
    protocol,
    port: DEFAULT_PORTS[protocol],
    username: 'root',
    authMethod: protocol === 'ssh' ? 'key' : 'password',
    keyId: protocol === 'ssh' ? keyId : null,
    secretRef: null,
    jumpHostId: null,
    folderId: 'home-lab',
    iconRef: null,
    terminalThemeId: null,
    startupCommand: null,
    rdpDomain: null,
    rdpNativeResolution: true,
    pinned: false,
    lastUsedAt: minutesSinceUse ? dayjs().subtract(minutesSinceUse, 'minute').toISOString() : null,
    createdAt: dayjs().subtract(30, 'day').toISOString(),
    ...fields,
  };
}

function createKnownHost(host: Host, hosts: Host[]): KnownHost {
  const jumpHosts = hosts.filter((other) => other.id === host.jumpHostId);
  const { hostPort, jumpChain } = getTrustScope(host, jumpHosts);
  const hostKey = getFakeHostKey(host.address, host.port);
  return { ...hostKey, id: host.id, hostPattern: hostPort, jumpChain, addedAt: host.createdAt };
}

function createPin(host: Host, hosts: Host[]): RdpCertPin {
  const jumpHosts = hosts.filter((other) => other.id === host.jumpHostId);
  const { fingerprintSha256 } = getFakeCertificate(host.address, host.port);
  return {
    ...getTrustScope(host, jumpHosts),
    id: host.id,
    fingerprintSha256,
    addedAt: host.createdAt,
  };
}

/** Stores a key, folders, snippets and 14 hosts. The hosts that have been used are trusted. */
export async function seedSampleData(context: AppContext): Promise<void> {
  const key = await generateKey(context, { name: 'Work key', type: 'ed25519' });
  const hosts = HOSTS.map((sample) => createHost(sample, key.id));

  await runTransaction(context, ({ putRecord, createSecret }) => {
    for (const [sortIndex, folder] of FOLDERS.entries()) {
      putRecord(folderCollection, { ...folder, sortIndex, iconRef: null });
    }
    for (const [index, snippet] of SNIPPETS.entries()) {
      putRecord(snippetCollection, { ...snippet, id: `sample-${index}`, createdAt: key.createdAt });
    }
    for (const host of hosts) {
      const secretRef = host.authMethod === 'password' ? createSecret(SAMPLE_PASSWORD) : null;
      putRecord(hostCollection, { ...host, secretRef });
      if (host.protocol === 'ssh' && host.lastUsedAt !== null) {
        putRecord(knownHostCollection, createKnownHost(host, hosts));
      } else if (host.lastUsedAt !== null) {
        putRecord(rdpCertPinCollection, createPin(host, hosts));
      }
    }
  });
}
