// A panel is plain data, so that no panel can put a customer's text into the page as markup.

/** Every list shows its newest rows, up to this count. */
export const MAX_ROW_COUNT: number = 25;

export interface Panel {
  id: string;
  title: string;
  description: string;
  lists: List[];
}

export interface List {
  title?: string;
  emptyText?: string;
  rows: Row[];
}

/** One form. Null is allowed wherever a value comes from an `ops` view, whose columns are all nullable. */
export interface Row {
  /** Unique in the page and stable, which is how a refresh keeps the row's typed text. */
  id: string;
  title: string | null;
  status?: string | null;
  details?: string[];
  copyableText?: string;
  hiddenFields?: Record<string, string | null>;
  fields?: Field[];
  buttons?: Button[];
  /** Hides the fields and buttons until the row is opened. */
  isCollapsed?: boolean;
}

export interface Field {
  name: string;
  label: string;
  type?: "text" | "datetime-local";
  value?: string | null;
  placeholder?: string;
}

export interface Button {
  label: string;
  /** The name given to `addAction`. */
  action: string;
  variant?: "primary" | "secondary" | "danger";
  /** By default, success clears the row's fields. */
  keepsFields?: boolean;
}
