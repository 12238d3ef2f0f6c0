import { union } from 'es-toolkit/array/union';
import { xor } from 'es-toolkit/array/xor';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/shared/Chip';
import { FieldError } from '@/components/shared/FieldError';
import { FormTextField } from '@/components/shared/FormTextField';
import { addTag, MAX_TAG_COUNT, MAX_TAG_LENGTH, type HijackFormValues } from '@/lib/domain/hijack';

interface TagEditorProps {
  control: Control<HijackFormValues>;
  suggestions: string[];
}

export function TagEditor({ control, suggestions }: TagEditorProps): ReactNode {
  const { t } = useTranslation();
  const { value: tags, onChange: setTags } = useController({ control, name: 'tags' }).field;
  const { value: newTag, onChange: setNewTag } = useController({ control, name: 'newTag' }).field;
  const [isTyping, setIsTyping] = useState(false);
  const hasTooManyTags = addTag(tags, newTag).length > MAX_TAG_COUNT;

  function submitNewTag(): void {
    if (newTag.trim().length > MAX_TAG_LENGTH) return;
    setTags(addTag(tags, newTag));
    setNewTag('');
    setIsTyping(false);
  }

  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap gap-2">
        <Chip
          icon="add"
          label={t('hijack.tag')}
          accessibilityLabel={t('hijack.addTag')}
          onPress={() => setIsTyping(true)}
        />
        {union(suggestions, tags).map((tag) => (
          <Chip
            key={tag}
            role="checkbox"
            tone="hijack"
            label={tag}
            isSelected={tags.includes(tag)}
            onPress={() => setTags(xor(tags, [tag]))}
          />
        ))}
      </View>
      {isTyping && (
        <FormTextField
          control={control}
          name="newTag"
          label={t('hijack.newTag')}
          isLabelHidden
          placeholder={t('hijack.newTagPlaceholder')}
          lengthLimit={MAX_TAG_LENGTH}
          tone="hijack"
          autoFocus
          autoCapitalize="none"
          onSubmitEditing={submitNewTag}
        />
      )}
      <FieldError
        message={hasTooManyTags ? t('hijack.tooManyTags', { count: MAX_TAG_COUNT }) : undefined}
      />
    </View>
  );
}
