import { useRef } from 'react';

import { Sheet } from '@/components/sheet/Sheet';
import { useApp, useAppState } from '@/hooks/useApp';
import { closeQuickEntry } from '@/store/editorActions';

import { QuickEntryForm } from './QuickEntryForm';
import type { EntryInputHandle } from './EntryInput';

const SHEET_HEIGHT = 620;

export function QuickEntrySheet() {
  const app = useApp();
  const isOpen = useAppState((state) => state.isQuickEntryOpen);
  const inputRef = useRef<EntryInputHandle>(null);

  function saveAndClose() {
    inputRef.current?.saveDraft();
    closeQuickEntry(app);
  }

  return (
    <Sheet opensKeyboard isOpen={isOpen} height={SHEET_HEIGHT} onClose={saveAndClose}>
      <QuickEntryForm inputRef={inputRef} onDone={saveAndClose} />
    </Sheet>
  );
}
