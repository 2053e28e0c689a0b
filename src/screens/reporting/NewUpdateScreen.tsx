import { MAX_ATTACHMENT_COUNT, MAX_UPDATE_BODY_LENGTH } from '@waypost/domain';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { DeclarationCheckbox } from '../../components/forms/DeclarationCheckbox';
import { DraftScreen } from '../../components/forms/DraftScreen';
import { IconCaption } from '../../components/forms/IconCaption';
import { LabelledText } from '../../components/forms/LabelledText';
import { AttachmentGrid } from '../../components/media/AttachmentGrid';
import { SourceButtons } from '../../components/media/SourceButtons';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { Field } from '../../components/ui/Field';
import { TextField } from '../../components/ui/TextField';
import { useFormatters } from '../../hooks/useFormatters';
import { useUpdateForm } from '../../hooks/useUpdateForm';
import { openUpdateDraft, type OpenedUpdate } from '../../usecases/openDraft';
import type { StackScreenProps } from '../routeTypes';
import { DraftLoader } from './DraftLoader';

function UpdateForm({ opened }: { opened: OpenedUpdate }) {
  const { t } = useTranslation();
  const { formatNumber, formatTimestamp } = useFormatters();
  const scrollRef = useRef<ScrollView>(null);
  const { form, picker, position, declarationText } = useUpdateForm(opened);
  const { body, files, isDeclarationAccepted } = form.content;

  async function saveUpdate() {
    if (await form.submit()) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }

  return (
    <DraftScreen
      title={t(
        form.isCorrection
          ? 'reporting.update.correctTitle'
          : 'reporting.update.title',
      )}
      subtitle={form.activity?.title}
      form={form}
      scrollRef={scrollRef}
      footer={
        <Button
          label={t('reporting.update.save')}
          isLoading={form.isSubmitting}
          isDisabled={picker.isPicking}
          onPress={saveUpdate}
        />
      }
      readOnlyContent={
        <>
          <ListCard>
            <LabelledText
              label={t('reporting.update.body')}
              text={body || t('reporting.result.noAnswer')}
              isMuted={!body}
            />
          </ListCard>
          <AttachmentGrid files={files} />
        </>
      }
    >
      <TextField
        multiline
        label={t('reporting.update.body')}
        detail={`${formatNumber(body.length)} / ${formatNumber(MAX_UPDATE_BODY_LENGTH)}`}
        maxLength={MAX_UPDATE_BODY_LENGTH}
        value={body}
        error={form.errors.get('body')}
        onChangeText={text => form.changeContent(() => ({ body: text }))}
      />
      <Field
        label={t('reporting.update.attachments')}
        detail={t('reporting.position', {
          position: formatNumber(files.length),
          total: formatNumber(MAX_ATTACHMENT_COUNT),
        })}
      >
        <AttachmentGrid
          files={files}
          onRemove={removedFile =>
            form.changeContent(content => ({
              files: content.files.filter(
                file => file.localPath !== removedFile.localPath,
              ),
            }))
          }
        />
        <SourceButtons
          picker={picker}
          fieldKey="files"
          maxCount={MAX_ATTACHMENT_COUNT - files.length}
        />
      </Field>
      {declarationText && (
        <DeclarationCheckbox
          text={declarationText}
          isChecked={isDeclarationAccepted}
          onChange={isChecked =>
            form.changeContent(() => ({ isDeclarationAccepted: isChecked }))
          }
        />
      )}
      {position && (
        <IconCaption
          icon="crosshairs-gps"
          color="success"
          text={t('reporting.update.locationAdded', {
            meters: formatNumber(Math.round(position.accuracyMeters)),
          })}
        />
      )}
      {form.savedAt && (
        <IconCaption
          icon="cellphone-check"
          text={t('reporting.draft.savedAt', {
            time: formatTimestamp(form.savedAt),
          })}
        />
      )}
    </DraftScreen>
  );
}

export function NewUpdateScreen({ route }: StackScreenProps<'NewUpdate'>) {
  const { t } = useTranslation();
  return (
    <DraftLoader
      title={t('reporting.update.title')}
      openDraft={context => openUpdateDraft(context, route.params)}
    >
      {opened => <UpdateForm opened={opened} />}
    </DraftLoader>
  );
}
