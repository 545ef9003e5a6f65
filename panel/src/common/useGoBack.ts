import { useLocation, useNavigate } from 'react-router';

/** Navigates back in history, or to `parentPath` when the current URL was opened directly. */
export function useGoBack(parentPath: string): () => void {
  const navigate = useNavigate();
  const { key, search } = useLocation();
  return () =>
    void (key === 'default' ? navigate(parentPath + search, { replace: true }) : navigate(-1));
}
