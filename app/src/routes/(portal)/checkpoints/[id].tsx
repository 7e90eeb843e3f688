export { CheckpointsScreen as default } from '../../../features/checkpoints/CheckpointsScreen.tsx';
