import { createRoot } from 'react-dom/client';
import { Workbench, type Addresses } from './Workbench';

declare const ADDRESSES: Addresses;

createRoot(document.body).render(<Workbench {...ADDRESSES} />);
