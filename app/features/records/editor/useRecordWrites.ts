import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useState } from 'react'
import { listIsRead } from '../../../data/db/useStored'
import { isMoney, type RecordFields, type UserRecord } from '../../../data/ledger/userRecord'
import { formatCount } from '../../../format/numbers'
import { formatMonth, monthOf } from '../../../format/time'
import { usePorts, useStores } from '../../../host/context'
import { useAskToAlert } from '../../../host/reminders'
import { offerBriefUndo, offerUndo, storageFailure, toast } from '../../../ui/toast'
import { kinds } from '../kinds'
import { describeRule, ruleOffer, type RuleOffer } from '../rules/ruleOffer'

type RecordWrites = {
  store: (fields: RecordFields) => void
  remove: () => void
  isBusy: boolean
  /** A reminder that has been saved and cannot alert. */
  silent?: RecordFields
}

/** Saves or deletes one record, and says how that went. Money outside `shownMonth` says where it can be found. */
export function useRecordWrites(
  id: string,
  stored: UserRecord | undefined,
  shownMonth: string,
  onDone: () => void,
): RecordWrites {
  const stores = useStores()
  const { records, ledger } = stores
  const { haptic } = usePorts()
  const queries = useQueryClient()
  const askToAlert = useAskToAlert()
  const [silent, setSilent] = useState<RecordFields>()

  const apply = ({ rule, count }: RuleOffer): void =>
    void ledger.applyRules([rule]).then(
      ({ undo }) => offerBriefUndo(count > 1 ? `Applied to ${formatCount(count, 'record')}` : 'Rule saved', undo),
      () => toast.failed(storageFailure('save the rule')),
    )

  const saving = useMutation({
    async mutationFn(fields: RecordFields) {
      await records.save(id, { accountId: undefined, ...fields })
      // The list behind is then drawn once, with the change.
      await listIsRead(queries)
      // The record is saved even if the offer cannot be worked out.
      return stored && ruleOffer(stored, stores).catch(() => undefined)
    },
    onError: () => toast.failed("Couldn't save — your entry is kept in the form."),
    async onSuccess(offer, fields) {
      const { kind, date } = fields
      const isRescheduled = fields.time !== stored?.time || date !== stored?.date || fields.repeat !== stored.repeat
      const permission = isRescheduled ? await askToAlert([fields]) : undefined
      if (permission && permission !== 'granted') return setSilent(fields)
      const isElsewhere = isMoney(kind) && monthOf(date) !== shownMonth
      const text = `${kinds[kind].saved}${isElsewhere ? ` in ${formatMonth(monthOf(date))}` : ''}`
      if (!offer) toast.done(text)
      else
        toast.done(
          text,
          { label: offer.label, onPress: () => apply(offer) },
          `${offer.rule.payee}: ${describeRule(offer.rule)}`,
        )
      haptic('success')
      onDone()
    },
  })

  const removing = useMutation({
    mutationFn: () => records.remove(id),
    onError: () => toast.failed(storageFailure('delete')),
    onSuccess(removed) {
      if (removed) offerUndo('Record deleted', removed.undo, stored?.title)
      onDone()
    },
  })

  return { store: saving.mutate, remove: removing.mutate, silent, isBusy: saving.isPending || removing.isPending }
}
