import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, View } from 'react-native';
import type { RichEditor, RichEditorProps } from 'react-native-pell-rich-editor';

import { MAX_FONT_SCALE } from '@/components/shared/AppText';
import { PAGE_PADDING, SECTION_GAP } from '@/constants/layout';
import { COLORS, TEXT_VARIANTS } from '@/constants/theme';
import { useServices } from '@/lib/services/services';

import { FormatToolbar, type TextFormat } from './FormatToolbar';

/** The editor is a web view, which takes CSS and does not follow the system's text size by itself. */
function buildEditorStyle(): RichEditorProps['editorStyle'] {
  const fontScale = Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
  const fontSize = TEXT_VARIANTS.input.fontSize * fontScale;
  return {
    backgroundColor: COLORS.surface,
    color: COLORS.textPrimary,
    caretColor: COLORS.dump,
    placeholderColor: COLORS.textTertiary,
    contentCSSText: `padding: ${SECTION_GAP}px ${PAGE_PADDING}px; font: ${fontSize}px/1.6 -apple-system, Helvetica, sans-serif; overflow-wrap: anywhere;`,
    cssText: `
      div, li, h2 { unicode-bidi: plaintext; }
      h2 { margin: 0.5em 0 0.2em; font-size: 1.35em; font-weight: 500; }
      ul, ol { margin: 0.2em 0; padding-inline-start: 1.4em; }`,
  };
}

interface RichTextAreaProps {
  /** Sanitised HTML. The editor reads it when it loads and whenever `replacementCount` changes. */
  html: string;
  replacementCount: number;
  placeholder: string;
  onChange: (html: string) => void;
  toolbarTrailing: ReactNode;
}

export function RichTextArea({
  html,
  replacementCount,
  placeholder,
  onChange,
  toolbarTrailing,
}: RichTextAreaProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const editorRef = useRef<RichEditor>(null);
  const [editorStyle] = useState(buildEditorStyle);
  const [activeFormats, setActiveFormats] = useState<unknown[]>([]);

  // iOS ends a web view's process under memory pressure, which leaves it blank until remounted.
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => editorRef.current?.registerToolbar(setActiveFormats), [restartCount]);

  const replaceHtml = useEffectEvent(() => editorRef.current?.setContentHTML(html));
  useEffect(() => {
    if (replacementCount > 0) replaceHtml();
  }, [replacementCount]);

  function labelTextArea(): void {
    const attributes = { role: 'textbox', ariaMultiLine: 'true', ariaLabel: t('dump.name') };
    editorRef.current?.commandDOM(`Object.assign($('#content'), ${JSON.stringify(attributes)})`);
  }

  function toggleFormat(format: TextFormat): void {
    const isHeadingRemoval = format === 'heading2' && activeFormats.includes(format);
    editorRef.current?.sendAction(isHeadingRemoval ? 'paragraph' : format, 'result');
  }

  return (
    <>
      <View className="flex-1 overflow-hidden rounded-t-sheet bg-surface">
        <services.RichEditor
          key={restartCount}
          ref={editorRef}
          initialContentHTML={html}
          initialFocus
          placeholder={placeholder}
          pasteAsPlainText
          autoCapitalize="sentences"
          autoCorrect
          useContainer={false}
          editorStyle={editorStyle}
          editorInitializedCallback={labelTextArea}
          onChange={onChange}
          onContentProcessDidTerminate={() => setRestartCount(restartCount + 1)}
        />
      </View>
      <FormatToolbar
        activeFormats={activeFormats}
        onToggle={toggleFormat}
        trailing={toolbarTrailing}
      />
    </>
  );
}
