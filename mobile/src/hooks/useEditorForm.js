import { legacy_createStore as createStore } from '@reduxjs/toolkit';
import { createContext, useCallback } from 'react';
import { createSelectorHook, createStoreHook, shallowEqual } from 'react-redux';

// The form has a store of its own, so that a keystroke redraws one field and wakes no other screen.
export const FormContext = createContext(null);

/** `afterEdit(form)` is applied to the result of every edit. */
export const createFormStore = (start, afterEdit = (form) => form) =>
  createStore((form, { change }) => (change ? afterEdit(change(form)) : form), start);

export const useFormSelector = createSelectorHook(FormContext);

export const useFormStore = createStoreHook(FormContext);

/** `edit(change, ...args)` replaces the form with `change(form, ...args)`; see core's editor/form.js. */
export function useEdit() {
  const store = useFormStore();
  return useCallback(
    (change, ...args) => store.dispatch({ type: 'edit', change: (form) => change(form, ...args) }),
    [store],
  );
}

const withoutTexts = ({ texts: _texts, ...shape }) => shape;

/** All of the form but its typed text. */
export const useFormShape = () => useFormSelector(withoutTexts, shallowEqual);

export const useWholeForm = () => useFormSelector((form) => ({ ...form }), shallowEqual);
