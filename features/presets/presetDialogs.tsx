import { shallow } from 'zustand/shallow';
import { askToConfirm, openSheet } from '@/components';
import { showFailure } from '@/context/showFailure';
import type { Preset } from '@/domain/project';
import { i18n } from '@/i18n';
import type { App } from '@/stores/app';
import { draftOf, type PresetFields } from './presetDraft';
import { PresetForm } from './PresetForm';

const askToDiscard = () =>
  askToConfirm({
    title: i18n.t('presets.discardTitle'),
    confirmLabel: i18n.t('presets.discard'),
    destructive: true,
  });

/** Without a preset it creates one. However the form is closed, typed text goes only if agreed. */
export async function editPreset({ catalog, services }: App, preset?: Preset): Promise<void> {
  // Chosen once, so that saving again after a failure cannot make a second preset.
  const id = preset?.id ?? services.newId();
  let stored = draftOf(preset);
  let draft = stored;
  let saving: Promise<void> | undefined;

  async function save(fields: PresetFields): Promise<void> {
    const submitted = draft;
    saving = catalog.savePreset(fields, id).then(() => void (stored = submitted));
    await saving.finally(() => (saving = undefined));
  }

  do {
    await openSheet({
      id: 'preset-form',
      testID: 'preset-form',
      title: i18n.t(preset ? 'presets.edit' : 'presets.create'),
      render: (close) => (
        <PresetForm
          initial={draft}
          onChange={(typed) => (draft = typed)}
          onCancel={close}
          onSave={(fields) => save(fields).then(close)}
        />
      ),
    });
    // Closed during a save: its outcome decides whether there is anything to discard.
    await saving?.catch(showFailure);
  } while (!shallow(draft, stored) && !(await askToDiscard()));
}

export async function deletePreset({ catalog }: App, { id, name }: Preset): Promise<void> {
  const count = (await catalog.projectsUsing(id)).length;
  const confirmed = await askToConfirm({
    title: i18n.t('presets.deleteTitle', { name }),
    message: count > 0 ? i18n.t('presets.deleteUsed', { count }) : i18n.t('presets.deleteUnused'),
    confirmLabel: i18n.t('common.delete'),
    destructive: true,
  });
  if (confirmed) await catalog.removePreset(id);
}
