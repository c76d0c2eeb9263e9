import { sweepPhotos } from './sweep.js';

export const mediaJobs = [sweepPhotos];
