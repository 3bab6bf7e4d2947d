import { DomainError } from '@airfield/domain/errors/DomainError';
import { getProblemMessage } from '@airfield/domain/errors/problem';
import type { StockChange } from '@airfield/domain/warehouse/stockChanges';

interface StockChangePreview {
  change?: StockChange;
  /** Why the server would refuse the movement, in the user's words. */
  errorMessage?: string;
}

export function previewStockChange(planChange: () => StockChange): StockChangePreview {
  try {
    return { change: planChange() };
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    return { errorMessage: getProblemMessage({ code: error.code, ...error.extensions }) };
  }
}
