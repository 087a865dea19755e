import { createSampleAdapter } from '@school-pickup/core/sample/adapter';
import { sampleSchoolFile } from '@school-pickup/core/sample/schoolFile';
import { newId } from './id.service';
import { deviceZone } from './locale.service';

/** A new sample family, whose schools answer each call in the language that `getLanguage` then gives. */
export function newSampleAdapter(getLanguage) {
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
