import { useState, type ReactNode } from "react";

import { Sheet } from "../../ui/Sheet";

export interface FormSheetProps {
  isOpen: boolean;
  title: string;
  onClose(): void;
  /** The form calls `onEdit` at each change, and has its own Cancel button. */
  renderForm(onEdit: () => void): ReactNode;
}

/** Once its form is edited, a stray drag or a tap on the backdrop no longer discards it. */
export function FormSheet({ isOpen, title, onClose, renderForm }: FormSheetProps): ReactNode {
  const [isEdited, setIsEdited] = useState(false);
  if (isEdited && !isOpen) setIsEdited(false);
  return (
    <Sheet isOpen={isOpen} title={title} isDismissible={!isEdited} onClose={onClose}>
      {renderForm(() => setIsEdited(true))}
    </Sheet>
  );
}
