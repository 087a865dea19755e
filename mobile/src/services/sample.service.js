import { sampleSchoolFile } from '@school-pickup/core/sample/schoolFile';
import { ApiError } from './api.service';
import { newId } from './id.service';
import { deviceZone } from './locale.service';

/** A new sample family, whose schools answer each call in the language that `getLanguage` then gives. */
export async function newSampleAdapter(getLanguage) {
  // In a browser the sample's platform is a download of its own, which a real family never runs.
  const { createSampleAdapter } = await import('@school-pickup/core/sample/adapter').catch(() => {
    throw new ApiError('offline');
  });
  const settings = { now: Date.now(), timezone: deviceZone(), language: getLanguage() };
  const adapter = createSampleAdapter(sampleSchoolFile(settings), { newId });
  return (request) => {
    if (settings.language !== getLanguage()) {
      settings.language = getLanguage();
      adapter.translate(sampleSchoolFile(settings));
    }
    return adapter(request);
  };
}
