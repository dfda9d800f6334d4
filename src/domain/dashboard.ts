import { addCalendarDays } from './dates';
import type { DueContext } from './dueState';
import { getOutstandingLines } from './employeeSummary';
import type { CalendarDate, Employee, LineInUse, PpeFile, UnconfirmedDelivery } from './types';

export const DASHBOARD_DUE_WINDOW_DAYS = 30;

export interface EmployeeLine {
  employee: Employee;
  line: LineInUse;
}

export interface DueLine extends EmployeeLine {
  dueDate: CalendarDate;
}

export interface EmployeeDelivery {
  employee: Employee;
  delivery: UnconfirmedDelivery;
}

/** Each count on the dashboard is the length of one of these lists. */
export interface DashboardLists {
  activeEmployees: PpeFile[];
  /** Oldest first. */
  pendingDeliveries: EmployeeDelivery[];
  /** Oldest first. */
  disputedDeliveries: EmployeeDelivery[];
  /** Due from today to DASHBOARD_DUE_WINDOW_DAYS ahead, earliest first. */
  dueLines: DueLine[];
  /** Earliest due date first. */
  overdueLines: DueLine[];
}

/** Lines with the same due date keep the order of `files`. */
export function buildDashboardLists(files: PpeFile[], context: DueContext): DashboardLists {
  const windowEnd = addCalendarDays(context.today, DASHBOARD_DUE_WINDOW_DAYS);
  const deliveries: EmployeeDelivery[] = [];
  // Grouping by date replaces a sort of thousands of lines with a sort of the distinct dates.
  const linesByDate: Record<CalendarDate, DueLine[]> = {};

  for (const file of files) {
    const { employee } = file;
    for (const delivery of file.unconfirmedDeliveries) {
      deliveries.push({ employee, delivery });
    }
    for (const line of getOutstandingLines(file, context)) {
      const dueDate = line.dueReplaceDate;
      if (dueDate !== null && dueDate <= windowEnd) {
        (linesByDate[dueDate] ??= []).push({ employee, line, dueDate });
      }
    }
  }

  const dates = Object.keys(linesByDate).sort();
  const getLines = (date: CalendarDate) => linesByDate[date] ?? [];
  deliveries.sort(
    (first, second) =>
      Date.parse(first.delivery.deliveredAt) - Date.parse(second.delivery.deliveredAt),
  );
  return {
    activeEmployees: files.filter(file => file.employee.status === 'active'),
    pendingDeliveries: deliveries.filter(({ delivery }) => delivery.confirmState === 'pending'),
    disputedDeliveries: deliveries.filter(({ delivery }) => delivery.confirmState === 'disputed'),
    dueLines: dates.filter(date => date >= context.today).flatMap(getLines),
    overdueLines: dates.filter(date => date < context.today).flatMap(getLines),
  };
}
