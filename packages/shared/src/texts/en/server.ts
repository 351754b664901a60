/** What the server says in its answers and on its link pages. */
export const server = {
  fault: "The server has a problem. Try again in a moment.",
  noDatabase: "The server can't reach its database.",
  unknownAddress: "There is nothing at this address.",
  unreadableRequest: "The request can't be read.",
  requestTooLarge: "The request is too large.",
  tooManyAttempts_one: "Too many attempts. Try again in a minute.",
  tooManyAttempts_other: "Too many attempts. Try again in {{count}} minutes.",
  wrongLogin: "The email address or the password is wrong.",
  signedOut: "You have been signed out. Sign in again.",
  resetExpired:
    "This link has expired or has been used. Choose “Forgot password” on the sign-in screen to get a new one.",
  cannotCreateProjects: "Only an admin can create a project. Ask for an invitation instead.",
  mailNotFailed: "This mail is no longer among the failed ones.",
  invitation: {
    expired:
      "This invitation has expired or has been used. If you have accepted it, sign in. If not, ask the person who invited you for a new one.",
    useExistingPassword:
      "This address already has an account. Type the password that you sign in with.",
    alreadyMember: "{{email}} is already a member of this project.",
    notOpen: "This invitation has been accepted or withdrawn.",
  },
  media: {
    noFile: "Send a multipart form with projectId, entity, entityId and then file.",
    cutOff: "Only part of the file arrived. Send it again.",
    tooLarge: "This file is larger than {{megabytes}} MB.",
    tooManyPixels: "This picture has more than {{megapixels}} megapixels.",
    notPicture: "This file is not a JPEG, PNG or WebP picture.",
    brokenPicture: "This picture is damaged and can't be read.",
    notSound: "This file is not a sound recording.",
    cannotReplace: "A photo or a voice note can't be replaced. Add a new one instead.",
    layerTakesNoFile: "Only a GIS layer takes a file.",
  },
  drawing: {
    pageEnding: " (page {{page}})",
    pageLeftOut: "The latest file doesn't have this page, so an earlier one is shown.",
    lacksPage: "This drawing is page {{page}}, and the file has no such page.",
    modelForSheet: "This file is a model, and the drawing is a sheet. Add it as a new drawing.",
    sheetForModel: "This file is a sheet, and the drawing is a model. Add it as a new drawing.",
    interrupted: "The server was interrupted each time it converted this file. Upload it again.",
  },
  page: {
    open: "Open in Plumbmark",
    invite: {
      title: "You have been invited",
      text: "Accept the invitation in the Plumbmark app on your phone or tablet.",
      help: "Nothing happens? Ask the person who invited you where to get the app. Then open this link again on that device, or paste it on the app's sign-in screen.",
    },
    reset: {
      title: "Choose a new password",
      text: "Set your new password in the Plumbmark app.",
      help: "Nothing happens? Open this link on the phone or tablet that has the app.",
    },
    task: {
      title: "Open the task",
      text: "The task opens in the Plumbmark app, with its photos and its history.",
      help: "Nothing happens? Open this link on a phone or tablet that has the app. Your project's admin can tell you where to get it.",
    },
  },
  inviteAdmin: {
    usage: "Name the address to invite: npm run invite-admin -- name@example.com",
    done: "{{email}} is invited, and the running server mails them this link:",
  },
  apiDescription: "Accounts, sync and files for the Plumbmark app. An error is { code, message }.",
  uploadDescription:
    "A multipart form with the fields projectId, entity and entityId, and then file.",
};
