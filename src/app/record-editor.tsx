export { RecordEditorScreen as default } from '@/features/record-editor/record-editor-screen';
