import { ApiError } from '@/services/api.service';
import { newId } from '@/services/id.service';
import { selectReadOnly, serverNow } from '../selectors';
import { presetsSaved } from '../slices/presetsSlice';
import { storeRecord } from './records';

/** The list changes only once the device holds it. Throws an ApiError otherwise. */
const changePresets = (change) => async (dispatch, getState) => {
  if (selectReadOnly(getState())) throw new ApiError('session_expired');
  const { presets, session } = getState();
  const next = change(presets);
  const stored = await dispatch(storeRecord('presets', next));
  if (getState().session.accountId !== session.accountId) throw new ApiError('signed_out');
  if (!stored) throw new ApiError('storage_failed');
  dispatch(presetsSaved(next));
};

export const createPreset = (values) => (dispatch, getState) => {
  const preset = { id: newId(), ...values, createdAt: new Date(serverNow(getState())).toISOString() };
  return dispatch(changePresets((presets) => [...presets, preset]));
};

export const updatePreset = (id, values) =>
  changePresets((presets) => presets.map((preset) => (preset.id === id ? { ...preset, ...values } : preset)));

export const deletePreset = (id) => changePresets((presets) => presets.filter((preset) => preset.id !== id));
