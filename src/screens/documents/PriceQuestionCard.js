import { StyleSheet, View } from 'react-native';
import { Button, Card, IconDisc, Text } from '../../components/index.js';
import ButtonPair from '../../components/organisms/sending/ButtonPair.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { usePriceQuestions } from '../../hooks/prices/usePriceQuestions.js';
import { spacing } from '../../theme/index.js';

/** A card instead of a dialog, so that a send needs no further tap. */
const PriceQuestionCard = ({ documentId }) => {
  const { questions, answerQuestion } = usePriceQuestions(documentId);
  const { formatAmount } = useFormatters();
  const [question] = questions;

  if (!question) {
    return null;
  }
  const chargedPrice = formatAmount(
    question.proposedUnitPrice,
    question.currency,
  );
  const savedPrice = formatAmount(question.unitPrice, question.currency);

  return (
    <Card label="Price book" style={styles.card}>
      <View style={styles.heading}>
        <IconDisc icon="pricetag-outline" shape="square" />
        <View style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={3}>
            {question.description}
          </Text>
          <Text variant="caption" color="textSecondary">
            {`You charged ${chargedPrice}. Your price book says ${savedPrice}.`}
          </Text>
          {questions.length > 1 && (
            <Text variant="caption" color="primaryText">
              {`${questions.length - 1} more after this`}
            </Text>
          )}
        </View>
      </View>
      <ButtonPair
        secondary={
          <Button
            label="Just this job"
            variant="secondary"
            size="small"
            onPress={() => answerQuestion(question, { shouldUpdate: false })}
          />
        }
        primary={
          <Button
            label="Update my price"
            variant="tinted"
            size="small"
            onPress={() => answerQuestion(question, { shouldUpdate: true })}
          />
        }
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});

export default PriceQuestionCard;
