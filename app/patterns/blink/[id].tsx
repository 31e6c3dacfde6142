export { BlinkEditorScreen as default } from '@/components/patterns/BlinkEditorScreen';
