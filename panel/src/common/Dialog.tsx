import type { ReactNode } from 'react';
import { Dialog as AriaDialog, Heading, Modal, ModalOverlay } from 'react-aria-components';

const WIDTH_CLASSES = { narrow: 'max-w-lg', medium: 'max-w-2xl', wide: 'max-w-5xl' };

export interface DialogProps {
  title: string;
  width?: keyof typeof WIDTH_CLASSES;
  /** Without it, Escape does nothing. */
  onClose?: () => void;
  children: ReactNode;
}

export const Dialog = ({ title, width = 'narrow', onClose, children }: DialogProps) => (
  <ModalOverlay
    isOpen
    onOpenChange={onClose}
    className="fixed inset-0 z-20 flex items-center justify-center bg-ink/60 p-4"
  >
    <Modal className={`flex max-h-full w-full overflow-hidden rounded-2xl ${WIDTH_CLASSES[width]}`}>
      <AriaDialog className="w-full scroll-pb-28 overflow-y-auto bg-white px-6 pt-6 outline-none">
        <Heading slot="title" className="mb-4 text-xl font-bold">
          {title}
        </Heading>
        {children}
      </AriaDialog>
    </Modal>
  </ModalOverlay>
);

/** The buttons that end a dialog or a form. They stay in view while the rest scrolls. */
export const Footer = ({ notice, children }: { notice?: ReactNode; children: ReactNode }) => (
  <div className="sticky bottom-0 mt-6 space-y-3 border-t border-rule bg-white py-4">
    {notice}
    <div className="flex flex-wrap items-center justify-end gap-3">{children}</div>
  </div>
);
