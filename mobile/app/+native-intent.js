export { pathForLink as redirectSystemPath } from '@/services/incomingLink.service';
