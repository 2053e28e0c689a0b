import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { DraftScreen } from '../../components/forms/DraftScreen';
import { IconCaption } from '../../components/forms/IconCaption';
import { ResultAnswers } from '../../components/forms/ResultAnswers';
import { ResultField } from '../../components/forms/ResultField';
import { Button } from '../../components/ui/Button';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useResultForm } from '../../hooks/useResultForm';
import { useScrollToField } from '../../hooks/useScrollToField';
import { useToast } from '../../hooks/useToast';
import { createStyleHook } from '../../theme/createStyleHook';
import { openResultDraft, type OpenedResult } from '../../usecases/openDraft';
import type { StackScreenProps } from '../routeTypes';
import { DraftLoader } from './DraftLoader';

function AnswerProgress({
  answeredCount,
  fieldCount,
}: {
  answeredCount: number;
  fieldCount: number;
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const label = t('reporting.result.answered', {
    answered: formatNumber(answeredCount),
    total: formatNumber(fieldCount),
  });
  return (
    <View style={styles.row}>
      <View style={styles.flexible}>
        <ProgressBar
          percent={(100 * answeredCount) / Math.max(fieldCount, 1)}
          label={label}
        />
      </View>
      <Text size="sm" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

function ResultForm({ opened }: { opened: OpenedResult }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const navigation = useNavigation();
  const showToast = useToast();
  const styles = useStyles();
  const { scrollRef, contentRef, createFieldRef, scrollToField } =
    useScrollToField();
  const {
    form,
    picker,
    answers,
    visibleFields,
    answeredCount,
    teamResultCount,
    setAnswer,
    removePhoto,
  } = useResultForm(opened);
  const typedAnswers = new Map(Object.entries(form.content.answers));
  const photos = new Map(Object.entries(form.content.photos));

  async function submitForm() {
    Keyboard.dismiss();
    const invalidKey = await form.submit();
    if (invalidKey) {
      scrollToField(invalidKey);
    }
  }

  async function saveDraftAndLeave() {
    if ((await form.flushDraft()) && navigation.isFocused()) {
      if (answeredCount > 0) {
        showToast('reporting.draft.saved');
      }
      navigation.goBack();
    }
  }

  return (
    <DraftScreen
      title={opened.template.name}
      subtitle={
        form.savedAt
          ? t('reporting.draft.savedAt', {
              time: formatTimestamp(form.savedAt),
            })
          : form.activity?.title
      }
      form={form}
      scrollRef={scrollRef}
      footer={
        <View style={styles.row}>
          <Button
            variant="outlined"
            label={t('reporting.result.saveDraft')}
            onPress={saveDraftAndLeave}
            style={styles.flexible}
          />
          <Button
            label={t('reporting.result.submit')}
            isLoading={form.isSubmitting}
            isDisabled={picker.isPicking}
            onPress={submitForm}
            style={styles.flexible}
          />
        </View>
      }
      readOnlyContent={
        <ResultAnswers
          fields={opened.template.fields}
          values={answers}
          photos={[...photos.values()]}
        />
      }
    >
      <View ref={contentRef} style={styles.fields}>
        <AnswerProgress
          answeredCount={answeredCount}
          fieldCount={visibleFields.length}
        />
        {teamResultCount > 0 && (
          <IconCaption
            icon="account-multiple-check-outline"
            text={t('reporting.result.teamCount', { count: teamResultCount })}
          />
        )}
        {visibleFields.map(field => (
          <View key={field.key} ref={createFieldRef(field.key)}>
            <ResultField
              field={field}
              answer={typedAnswers.get(field.key) ?? ''}
              photo={photos.get(field.key)}
              error={form.errors.get(field.key)}
              picker={picker}
              onChange={answer => setAnswer(field.key, answer)}
              onRemovePhoto={() => removePhoto(field.key)}
            />
          </View>
        ))}
      </View>
    </DraftScreen>
  );
}

export function ResultFormScreen({ route }: StackScreenProps<'ResultForm'>) {
  const { t } = useTranslation();
  return (
    <DraftLoader
      title={t('reporting.recordTypes.result')}
      openDraft={context => openResultDraft(context, route.params)}
    >
      {opened => <ResultForm opened={opened} />}
    </DraftLoader>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  fields: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flexible: { flex: 1 },
}));
