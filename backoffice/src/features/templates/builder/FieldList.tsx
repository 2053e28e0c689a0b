import {
  closestCorners,
  DndContext,
  KeyboardSensor,
  PointerSensor,
  useSensor,
  useSensors,
  type Announcements,
  type DragEndEvent,
  type UniqueIdentifier,
} from '@dnd-kit/core';
import {
  SortableContext,
  sortableKeyboardCoordinates,
  verticalListSortingStrategy,
} from '@dnd-kit/sortable';
import { useTranslation } from 'react-i18next';
import { FieldCard } from './FieldCard';
import type { TemplateEditor } from './useTemplateEditor';

export function FieldList({ editor }: { editor: TemplateEditor }) {
  const { t } = useTranslation();
  const { fields } = editor.form.values;
  const sensors = useSensors(
    useSensor(PointerSensor),
    useSensor(KeyboardSensor, {
      coordinateGetter: sortableKeyboardCoordinates,
    }),
  );
  const findIndex = (id: UniqueIdentifier) =>
    fields.findIndex(field => field.id === id);
  const getPosition = (id: UniqueIdentifier) => ({
    position: findIndex(id) + 1,
    fieldCount: fields.length,
  });

  const announcements: Announcements = {
    onDragStart: ({ active }) =>
      t('templates.reorder.position', getPosition(active.id)),
    onDragOver: ({ over }) =>
      over ? t('templates.reorder.position', getPosition(over.id)) : undefined,
    onDragEnd: ({ active, over }) =>
      t('templates.reorder.dropped', getPosition((over ?? active).id)),
    onDragCancel: () => t('templates.reorder.cancelled'),
  };

  function moveField({ active, over }: DragEndEvent) {
    if (over) {
      editor.form.reorderListItem('fields', {
        from: findIndex(active.id),
        to: findIndex(over.id),
      });
    }
  }

  return (
    <DndContext
      sensors={sensors}
      collisionDetection={closestCorners}
      modifiers={[({ transform }) => ({ ...transform, x: 0 })]}
      accessibility={{
        announcements,
        screenReaderInstructions: {
          draggable: t('templates.reorder.instructions'),
        },
      }}
      onDragEnd={moveField}
    >
      <SortableContext items={fields} strategy={verticalListSortingStrategy}>
        {fields.map((field, index) => (
          <FieldCard
            key={field.id}
            editor={editor}
            field={field}
            index={index}
          />
        ))}
      </SortableContext>
    </DndContext>
  );
}
