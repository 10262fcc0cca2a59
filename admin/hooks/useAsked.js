import { useConfirm } from '../../context/ConfirmContext';

/** Gives a mutation `ask(request, question)`, which sends the request only after a yes. */
export function useAsked({ mutate, isPending }) {
  const confirm = useConfirm();
  return {
    isPending,
    ask: async (request, question) => (await confirm(question)) && mutate(request),
  };
}
