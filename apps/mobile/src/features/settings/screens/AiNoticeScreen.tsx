export function AiNoticeScreen(): null {
  return null;
}
