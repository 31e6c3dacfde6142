export { ListeningCheckScreen as default } from '@/components/hearing/ListeningCheckScreen';
