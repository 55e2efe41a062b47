export { removeChat } from './chatCommands';
export { showChatEditor } from './ChatEditor';
export { listChatOverviews, type ChatOverview } from './chatOverviews';
export { useChatOverviews } from './useChatOverviews';
