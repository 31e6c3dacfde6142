export { PatternLibraryScreen as default } from '@/components/patterns/PatternLibraryScreen';
