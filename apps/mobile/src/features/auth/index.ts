export { AccountCard } from "./account/AccountCard";
export { AccountNotices } from "./account/AccountNotices";
export { PasteButton } from "./PasteButton";
export { useRequireSignIn, type SignInReason } from "./sign-in/sign-in-request";
export { SignInScreen } from "./sign-in/SignInScreen";
export { StepIntro } from "./StepIntro";
export { useRequestField } from "./useRequestField";
