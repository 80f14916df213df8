import Activity from 'lucide-react-native/icons/activity';
import Archive from 'lucide-react-native/icons/archive';
import Boxes from 'lucide-react-native/icons/boxes';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building from 'lucide-react-native/icons/building';
import Cctv from 'lucide-react-native/icons/cctv';
import Cloud from 'lucide-react-native/icons/cloud';
import Code from 'lucide-react-native/icons/code';
import Container from 'lucide-react-native/icons/container';
import Cpu from 'lucide-react-native/icons/cpu';
import Database from 'lucide-react-native/icons/database';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Globe from 'lucide-react-native/icons/globe';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import House from 'lucide-react-native/icons/house';
import Laptop from 'lucide-react-native/icons/laptop';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Monitor from 'lucide-react-native/icons/monitor';
import Network from 'lucide-react-native/icons/network';
import Printer from 'lucide-react-native/icons/printer';
import Rocket from 'lucide-react-native/icons/rocket';
import Router from 'lucide-react-native/icons/router';
import Server from 'lucide-react-native/icons/server';
import Shield from 'lucide-react-native/icons/shield';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import Star from 'lucide-react-native/icons/star';
import Wifi from 'lucide-react-native/icons/wifi';
import { TILE_COLORS } from '@/theme/tokens';
import type { IconComponent } from '../ui/icon';

export interface BuiltInIcon {
  name: string;
  title: string;
  icon: IconComponent;
  color: string;
}

export const BUILT_IN_ICONS: BuiltInIcon[] = [
  { name: 'server', title: 'Server', icon: Server, color: TILE_COLORS.slate },
  { name: 'square-terminal', title: 'Terminal', icon: SquareTerminal, color: TILE_COLORS.teal },
  { name: 'monitor', title: 'Desktop', icon: Monitor, color: TILE_COLORS.blue },
  { name: 'laptop', title: 'Laptop', icon: Laptop, color: TILE_COLORS.purple },
  { name: 'database', title: 'Database', icon: Database, color: TILE_COLORS.blue },
  { name: 'hard-drive', title: 'Storage', icon: HardDrive, color: TILE_COLORS.slate },
  { name: 'cloud', title: 'Cloud', icon: Cloud, color: TILE_COLORS.blue },
  { name: 'globe', title: 'Web', icon: Globe, color: TILE_COLORS.teal },
  { name: 'router', title: 'Router', icon: Router, color: TILE_COLORS.green },
  { name: 'network', title: 'Network', icon: Network, color: TILE_COLORS.green },
  { name: 'wifi', title: 'Wi-Fi', icon: Wifi, color: TILE_COLORS.teal },
  { name: 'shield', title: 'Firewall', icon: Shield, color: TILE_COLORS.red },
  { name: 'lock', title: 'Lock', icon: Lock, color: TILE_COLORS.amber },
  { name: 'cpu', title: 'Processor', icon: Cpu, color: TILE_COLORS.purple },
  { name: 'container', title: 'Container', icon: Container, color: TILE_COLORS.blue },
  { name: 'boxes', title: 'Cluster', icon: Boxes, color: TILE_COLORS.purple },
  { name: 'mail', title: 'Mail', icon: Mail, color: TILE_COLORS.red },
  { name: 'code', title: 'Code', icon: Code, color: TILE_COLORS.slate },
  { name: 'flask-conical', title: 'Lab', icon: FlaskConical, color: TILE_COLORS.green },
  { name: 'activity', title: 'Monitoring', icon: Activity, color: TILE_COLORS.red },
  { name: 'archive', title: 'Backup', icon: Archive, color: TILE_COLORS.amber },
  { name: 'printer', title: 'Printer', icon: Printer, color: TILE_COLORS.slate },
  { name: 'cctv', title: 'Camera', icon: Cctv, color: TILE_COLORS.slate },
  { name: 'house', title: 'Home', icon: House, color: TILE_COLORS.green },
  { name: 'building', title: 'Office', icon: Building, color: TILE_COLORS.blue },
  { name: 'briefcase', title: 'Client', icon: Briefcase, color: TILE_COLORS.amber },
  { name: 'rocket', title: 'Production', icon: Rocket, color: TILE_COLORS.red },
  { name: 'star', title: 'Star', icon: Star, color: TILE_COLORS.amber },
];
