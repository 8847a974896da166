import { renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

import { AppContext } from '@/hooks/app/useApp';

import { useDeletedProjects } from './useDeletedProjects';

it('lists the later of two deletions on one day first', () => {
  const projects = {
    earlier: { id: 'earlier', deletedAt: Date.now() - 2000 },
    later: { id: 'later', deletedAt: Date.now() - 1000 },
  };
  const app = { library: { store: createStore(() => ({ projects })) } };
  const wrapper = ({ children }) => <AppContext value={app}>{children}</AppContext>;
  const { result } = renderHook(useDeletedProjects, { wrapper });
  expect(result.current.map(({ project }) => project.id)).toEqual(['later', 'earlier']);
});
