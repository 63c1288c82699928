import dayjs from "dayjs";

export function formatTimeOfDay(time: number): string {
  return dayjs(time).format("HH:mm");
}

export function formatDay(time: number, currentTime: number): string {
  const date = dayjs(time);
  const daysAgo = dayjs(currentTime).startOf("day").diff(date.startOf("day"), "day");
  if (daysAgo === 0) return "Today";
  if (daysAgo === 1) return "Yesterday";
  if (daysAgo > 1 && daysAgo < 7) return date.format("dddd");
  return date.format(date.isSame(currentTime, "year") ? "D MMM" : "D MMM YYYY");
}

export function formatLastUsed(time: number, currentTime: number): string {
  const now = dayjs(currentTime);
  if (!now.isSame(time, "day")) return formatDay(time, currentTime);
  const minutesAgo = now.diff(time, "minute");
  if (minutesAgo < 1) return "now";
  return minutesAgo < 60 ? `${minutesAgo} min ago` : `${now.diff(time, "hour")} h ago`;
}
