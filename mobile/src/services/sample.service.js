import { createSampleAdapter } from '@school-pickup/core/sample/adapter';
import { sampleSchoolFile } from '@school-pickup/core/sample/schoolFile';
import { newId } from './id.service';
import { deviceZone } from './locale.service';

export const newSampleAdapter = (language) =>
  createSampleAdapter(sampleSchoolFile({ now: Date.now(), timezone: deviceZone(), language }), { newId });
