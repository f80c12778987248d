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
    deletionPending: {
      title: "Deletion is not finished",
      message: "Some data could not be removed yet. Try again, or restart the phone first.",
    },
    otherOptions: "Other options",
    back: "Back",
    shareRawData: "Share the raw data",
    shareRawDataHint: "Records for repair, without photos",
    restoreHint: "Current data is set aside, not deleted",
  },
  loading: "Please wait",
  crash: {
    title: "Something went wrong",
    message: "Everything you saved is safe. Restart Basteline to carry on.",
    restart: "Restart",
  },
} as const;
