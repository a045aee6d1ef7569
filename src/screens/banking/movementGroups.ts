import type { Movement } from '../../api/transactionAccount';

const ISO_MONTH_LENGTH = 'yyyy-MM'.length;

export type GroupedMovement = {
  movement: Movement;
  isFirstInMonth: boolean;
  isLastInMonth: boolean;
};

/** Marks the month boundaries in `movements`, which must be sorted by date. */
export function groupMovementsByMonth(
  movements: Movement[],
): GroupedMovement[] {
  const months = movements.map(movement =>
    movement.date.slice(0, ISO_MONTH_LENGTH),
  );
  return movements.map((movement, index) => ({
    movement,
    isFirstInMonth: months[index] !== months[index - 1],
    isLastInMonth: months[index] !== months[index + 1],
  }));
}
