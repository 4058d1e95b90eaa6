import { useEffect } from 'react';

import { registerOpenEditor } from '@/store/editorActions';

import { useApp } from './useApp';

/** Postpones a reload of the runtime for as long as the calling form or sheet is mounted. */
export function useOpenEditorRegistration(): void {
  const app = useApp();
  useEffect(() => registerOpenEditor(app), [app]);
}
