import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { buildSellerMessage } from '../../domain/sellerMessage';
import { useFormatters } from '../../hooks/useFormatters';

export function useShareSummary(returnItem) {
  const { sharing } = useServices();
  const { showSnackbar } = useSnackbar();
  const formatters = useFormatters();
  return async function shareSummary() {
    try {
      await sharing.shareText(buildSellerMessage(returnItem, formatters));
    } catch {
      showSnackbar('Couldn’t share the summary. Try again.');
    }
  };
}
