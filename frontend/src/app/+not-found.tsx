export { NotFoundState as default } from '@/components/AccessGate';
