import { todayKeyAtom } from '@/atoms/clock';
import { createEditorForm } from '@/services/forms/editorForm';
import { getItemSource, getNewItemSource, getRoutineSource } from '@/services/forms/editorSources';
import { saveItemDraft, saveNewDrafts } from '@/services/forms/saveDrafts';
import { listDrafts } from '@/utils/forms/draftFields';

import { parseTime } from '../../support/builders';
import { flushPromises } from '../../support/testDevice';

const cleanups = [];
afterEach(() => cleanups.splice(0).forEach((cleanup) => cleanup()));

function openEditor(device, readSource, item?) {
  const form = createEditorForm(device, readSource);
  cleanups.push(
    form.subscribe(() => {}),
    form.startUpdates()
  );
  const setters = {
    Title: form.setText,
    Start: (time) => form.setManualValues({ startMin: parseTime(time) }),
    End: (time) => form.setEnd(parseTime(time))
  };

  return {
    ...form,
    /** Enters `Title`, `Start`, `End` and any other values, in the order given. */
    fillFields(values) {
      for (const [name, value] of Object.entries(values)) {
        if (name in setters) setters[name](value);
        else form.setManualValues({ [name]: value });
      }
      return this;
    },
    async readErrorKey(name) {
      await flushPromises();
      return form.getErrorKey(name);
    },
    saveForm: () =>
      form.submitValues((values) =>
        item
          ? saveItemDraft(device, item, form.initialDraft, values)
          : saveNewDrafts(device, listDrafts(values))
      )
  };
}

export function openNewItem(device) {
  return openEditor(device, () => getNewItemSource(device, device.store.get(todayKeyAtom)));
}

export function openItem(device, item) {
  return openEditor(device, () => getItemSource(device, item), item);
}

export function openNewRoutine(device, starter?) {
  return openEditor(device, () => getRoutineSource(device, undefined, starter));
}

export async function saveLines(device, ...lines) {
  for (const line of lines) await openNewItem(device).fillFields({ Title: line }).saveForm();
}
