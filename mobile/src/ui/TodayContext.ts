import dayjs from "dayjs";
import { createContext } from "react";

import { CALENDAR_DATE_FORMAT } from "./useDateFormatter";

/**
 * A function that returns the current date as "YYYY-MM-DD". The default uses the device's time
 * zone; `App` provides one that uses the company's.
 */
export const TodayContext = createContext(() => dayjs().format(CALENDAR_DATE_FORMAT));
