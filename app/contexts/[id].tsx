export { ContextScreen as default } from '@/components/schedule/ContextScreen';
