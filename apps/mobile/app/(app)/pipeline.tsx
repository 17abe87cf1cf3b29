export { PipelineScreen as default } from '@/components/pipeline/PipelineScreen';
