import { addListener } from '@reduxjs/toolkit';
import { findOption } from '@school-pickup/core/family';
import { refresh } from '../actions/refresh';
import { changed } from '../changed';
import { selectFamily, selectLanguage } from '../selectors';
import { presetsSaved } from '../slices/presetsSlice';

/** A preset remembers its option as it was worded, and a translation is not a change by the school. */
function withTranslatedOption(preset, family) {
  const option = findOption(family, preset.schoolId, preset.fields.optionId);
  if (!option) return preset;
  return {
    ...preset,
    fields: { ...preset.fields, optionVersion: option.version, optionLabel: option.label },
  };
}

/** The sample's schools are fictional, so unlike a real school's their words follow the app's language. */
export const sampleLanguage = ({ dispatch, getState }) =>
  dispatch(
    addListener({
      predicate: changed(selectLanguage),
      async effect() {
        if (!getState().session.isSample) return;
        await dispatch(refresh());
        const state = getState();
        if (!state.session.isSample) return;
        dispatch(
          presetsSaved(state.presets.map((preset) => withTranslatedOption(preset, selectFamily(state)))),
        );
      },
    }),
  );
