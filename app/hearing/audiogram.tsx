export { AudiogramScreen as default } from '@/components/hearing/AudiogramScreen';
