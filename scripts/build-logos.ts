// Extracts the host logos from the icon packages, whose indexes are too large to bundle.
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { icons as devicon } from '@iconify-json/devicon';
import * as simpleIcons from 'simple-icons';
import type { Logo, LogoCategory } from '../src/components/icons/logo';

const OUTPUT_PATH = 'src/generated/logos.json';

const SIMPLE_ICON_SLUGS: Record<LogoCategory, string> = {
  System: `linux ubuntu debian redhat centos rockylinux almalinux archlinux alpinelinux opensuse suse
    gentoo nixos linuxmint manjaro kalilinux freebsd openbsd netbsd apple proxmox vmware qemu docker
    podman kubernetes postgresql mysql mariadb mongodb redis elasticsearch git gitlab gitea jenkins
    ansible grafana prometheus homeassistant`,
  Network: `cisco junipernetworks mikrotik ubiquiti fortinet paloaltonetworks pfsense opnsense
    openwrt netgear tplink sonicwall f5 wireguard openvpn tailscale zerotier pihole adguard nginx
    apache traefikproxy caddy haproxy`,
  Cloud: `googlecloud digitalocean hetzner ovh vultr scaleway akamai cloudflare alibabacloud ionos
    upcloud exoscale contabo hostinger openstack redhatopenshift rancher terraform nextcloud minio`,
  Hardware: `raspberrypi arduino synology qnap truenas unraid dell hp lenovo asus acer supermicro
    intel amd nvidia arm huawei fujitsu netapp seagate framework siemens espressif riscv`,
};

/** Logos that Simple Icons does not carry. */
const DEVICON_LOGOS = [
  { slug: 'windows', name: 'windows11', title: 'Windows', category: 'System', color: '#0078d4' },
  { slug: 'aws', name: 'amazonwebservices', title: 'AWS', category: 'Cloud', color: '#252f3e' },
  { slug: 'azure', name: 'azure', title: 'Azure', category: 'Cloud', color: '#0078d4' },
  { slug: 'oracle', name: 'oracle', title: 'Oracle', category: 'Cloud', color: '#c74634' },
] as const;

function readSimpleIcon(slug: string, category: LogoCategory): Logo {
  const icon = Object.values(simpleIcons).find((candidate) => candidate.slug === slug);
  if (!icon) {
    throw new Error(`simple-icons has no icon with slug ${slug}`);
  }
  return {
    slug,
    title: icon.title.replace('Open Shift', 'OpenShift'),
    category,
    color: `#${icon.hex.toLowerCase()}`,
    viewBoxSize: 24,
    paths: [icon.path],
    licence: icon.license?.type ?? null,
  };
}

function readDevicon({ name, ...fields }: (typeof DEVICON_LOGOS)[number]): Logo {
  const body = devicon.icons[name]?.body;
  if (body === undefined) {
    throw new Error(`@iconify-json/devicon has no icon named ${name}`);
  }
  const paths = body.match(/(?<= d=")[^"]+/g) ?? [];
  return { ...fields, viewBoxSize: 128, paths, licence: null };
}

const logos = [
  ...DEVICON_LOGOS.map(readDevicon),
  ...Object.entries(SIMPLE_ICON_SLUGS).flatMap(([category, slugs]) =>
    slugs.split(/\s+/).map((slug) => readSimpleIcon(slug, category as LogoCategory)),
  ),
];
mkdirSync(dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, JSON.stringify(logos));
