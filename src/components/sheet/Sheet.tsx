import { Portal } from '@gorhom/portal';
import { useId, useState } from 'react';

import { SheetPanel, type SheetContentProps } from './SheetPanel';

export interface SheetProps extends SheetContentProps {
  isOpen: boolean;
  /** Called for a drag, a backdrop press, Android's back button, and a widget or reminder tap. */
  onClose: () => void;
}

/**
 * `children` mount anew on each opening and render in a portal. Keep the state of a text field
 * inside them, because props cross the portal one render late, and call `useNavigation` outside.
 */
export function Sheet(props: SheetProps) {
  const { isOpen, onClose } = props;
  const sheetId = useId();
  const [wasOpen, setWasOpen] = useState(false);
  const [openingCount, setOpeningCount] = useState(0);
  // A closing sheet keeps the content that it last showed.
  const [content, setContent] = useState<SheetContentProps | null>(null);

  if (isOpen && content !== props) setContent(props);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) setOpeningCount(openingCount + 1);
  }

  if (content === null) return null;
  return (
    <Portal>
      <SheetPanel
        key={`${sheetId}/${openingCount}`}
        {...content}
        isOpen={isOpen}
        onClose={onClose}
        onHidden={() => setContent(null)}
      />
    </Portal>
  );
}
