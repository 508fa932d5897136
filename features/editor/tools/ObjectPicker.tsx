import { useTranslation } from 'react-i18next';
import { showToast } from '@/components';
import { useApp } from '@/context/AppContext';
import { toggleObject } from '@/domain/edits';
import type { DetectedObject } from '@/domain/project';
import { keptObjects } from '@/domain/subject';
import { Field } from './Field';
import { Line } from './Line';
import { ObjectTile } from './ObjectTile';
import type { PanelProps } from './Panel';

export function ObjectPicker({ project }: PanelProps) {
  const { t } = useTranslation();
  const { editor } = useApp();
  const kept = keptObjects(project);

  function toggle(object: DetectedObject) {
    const isLast = kept.length === 1 && kept[0] === object;
    if (isLast) showToast({ message: t('editor.subject.keepOne') });
    else editor.edit(toggleObject(object.id));
  }

  return (
    <Field label={t('editor.subject.objects')}>
      <Line>
        {project.removal.objects.map((object, index) => (
          <ObjectTile
            key={object.id}
            label={t('editor.subject.object', { number: index + 1 })}
            source={project.source}
            bbox={object.bbox}
            selected={kept.includes(object)}
            onPress={() => toggle(object)}
            onHoverChange={(hovered) =>
              editor.store.setState({ highlightedObjectId: hovered ? object.id : null })
            }
          />
        ))}
      </Line>
    </Field>
  );
}
