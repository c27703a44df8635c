export const ACCESS_WORDS = {
  open: "Subscribed",
  locked: "Not subscribed",
  checking: "Checking your subscription…",
  unverified: "Can't verify subscription"
} as const;
