export { VibrationEditorScreen as default } from '@/components/patterns/VibrationEditorScreen';
