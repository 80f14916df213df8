export { HostListColumn as default } from '@/features/shell/host-list-column';
