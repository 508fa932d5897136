import { useTranslation } from 'react-i18next';
import { Notice, SliderRow, SwitchRow } from '@/components';
import { useApp } from '@/context/AppContext';
import { setFields } from '@/domain/edits';
import { RANGES } from '@/domain/limits';
import { segmentationState } from '@/domain/project';
import { describeRemovalFailure } from '../describeRemovalFailure';
import { ObjectPicker } from './ObjectPicker';
import { Panel, type PanelProps } from './Panel';
import { TouchUp } from './TouchUp';
import { useEditProps } from './useEditProps';

export function SubjectPanel({ project }: PanelProps) {
  const { t } = useTranslation();
  const { editor, removal: queue } = useApp();
  const { slider } = useEditProps();
  const { composition, removal } = project;
  const state = segmentationState(project);

  return (
    <Panel>
      <SwitchRow
        label={t('editor.subject.remove')}
        caption={t(`editor.subject.state.${state}`)}
        value={composition.removeBackground}
        onChange={(removeBackground) => editor.edit(setFields({ removeBackground }))}
      />
      {state === 'failed' && (
        <Notice
          tone="warning"
          message={describeRemovalFailure(project, t)}
          action={{ label: t('common.retry'), onPress: () => queue.retry(project.id) }}
        />
      )}
      {state === 'done' && removal.objects.length > 1 && <ObjectPicker project={project} />}
      <TouchUp
        disabled={state !== 'done' && state !== 'failed'}
        hasStrokes={composition.strokes.length > 0}
      />
      <SliderRow
        label={t('editor.subject.edge')}
        unit={t('editor.units.px')}
        range={RANGES.edgeRefinePx}
        value={composition.edgeRefinePx}
        disabled={state !== 'done'}
        {...slider((edgeRefinePx) => setFields({ edgeRefinePx }))}
      />
    </Panel>
  );
}
