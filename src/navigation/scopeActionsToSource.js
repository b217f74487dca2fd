const ROUTE_REMOVING_ACTION_TYPES = ['GO_BACK', 'REPLACE'];

/**
 * A stack router override: `goBack` and `replace` act on the route that dispatched
 * them, and do nothing once it has closed. By default they act on the top route,
 * which may be a different one after an await.
 */
export const scopeActionsToSource = router => ({
  getStateForAction: (state, action, options) => {
    if (!action.source || !ROUTE_REMOVING_ACTION_TYPES.includes(action.type)) {
      return router.getStateForAction(state, action, options);
    }
    const scopedAction = { ...action, target: state.key };
    return router.getStateForAction(state, scopedAction, options) ?? state;
  },
});
