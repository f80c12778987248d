export const launch = {
  recovery: {
    unreadable: {
      title: "Your journal did not open",
      message: "Nothing has been changed or deleted. Try again, or restart the phone first.",
    },
    newerFormat: {
      title: "Update Basteline to continue",
      message: "This journal was saved by a newer version of the app. It is safe and unchanged.",
    },
  },
} as const;
